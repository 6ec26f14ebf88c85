mamie: { giverName: Mamie, contact: mamie@family.example }
papi: { giverName: Papi }
bookClub:
  giverName: { en: The book club, fr: Le club de lecture }
  contact: { en: book-club@friends.example, fr: club-lecture@amis.example }
colleagues:
  giverName: { en: The office team, fr: L’équipe du bureau }
  contact: { en: team@office.example, fr: equipe@bureau.example }
neighbours:
  giverName: { en: The neighbours, fr: Les voisins }
  contact: { en: 'Second floor, blue door', fr: 'Deuxième étage, porte bleue' }
godmother:
  giverName: { en: Godmother, fr: Marraine }
cousins:
  giverName: { en: The cousins, fr: Les cousins }
