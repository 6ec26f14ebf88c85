# `product` is a slug of ../shop/products.yaml, `photo` a file of ../shop/art, and `guest` a key of guests.yaml.
premiumDays: 300
doneChecklistEntryCounts: { nursery: 4, hospital_bag: 3, equipment: 2, clothing: 3, care: 1 }
registries:
  - title: { en: Baby Martin, fr: Bébé Martin }
    welcome:
      en: We can’t wait to introduce you! Here are a few things that would help us get ready. Second-hand is very welcome, and so are visits.
      fr: Nous avons hâte de faire les présentations ! Voici de quoi nous aider à tout préparer. La seconde main est la bienvenue, vos visites aussi.
    deliveryDetails:
      en: "The Martin family\n12 Example Street, Sampleton\nParcels can be left with the caretaker."
      fr: "Famille Martin\n12 rue de l’Exemple, Exempleville\nLes colis peuvent être laissés à la loge."
    paymentInstructions:
      en: By bank transfer, with “Baby Martin” as the reference, or in an envelope when we next see you.
      fr: Par virement, avec « Bébé Martin » en référence, ou dans une enveloppe à notre prochaine rencontre.
    dueInDays: 63
    createdDaysAgo: 32
    # Oldest first, ending today.
    dailyViewCounts:
      [2, 9, 14, 11, 6, 4, 3, 5, 7, 3, 2, 1, 0, 3, 6, 8, 4, 2, 3, 5, 12, 16, 9, 6, 4, 3, 5, 8, 7, 4]
    items:
      - product: compact-stroller
        isGroupGift: true
        isMustHave: true
        note:
          en: Light enough for three flights of stairs.
          fr: Assez légère pour nos trois étages sans ascenseur.
        claims:
          - guest: colleagues
            amount: 18000
            daysAgo: 9
            message:
              { en: For many happy walks. We’ll miss you!, fr: Pour de belles promenades. À très vite ! }
          - { guest: papi, amount: 10000, daysAgo: 8, isThanked: true }
      - product: bedside-cot
        isMustHave: true
        claims:
          - guest: mamie
            daysAgo: 28
            isReceived: true
            isThanked: true
            message: { en: Sweet dreams to all of you., fr: De doux rêves à toute la famille. }
      - { product: baby-carrier, isMustHave: true, acceptsSecondHand: true }
      - product: sleeping-bag
        quantityWanted: 2
        note: { en: 'Size 0–6 months, in any colour.', fr: 'Taille 0-6 mois, peu importe la couleur.' }
        claims: [{ guest: godmother, daysAgo: 15, isReceived: true }]
      - product: soft-rabbit
        claims:
          - guest: godmother
            daysAgo: 15
            isReceived: true
            message:
              { en: A first friend for every adventure., fr: Un premier ami pour toutes les aventures. }
      - { product: wooden-play-gym, acceptsSecondHand: true }
      - product: night-light
        claims:
          - guest: cousins
            daysAgo: 2
            message: { en: For the three o’clock feeds!, fr: Pour les réveils de trois heures du matin ! }
      - product: car-seat
        isMustHave: true
        note: { en: 'New, please, for safety.', fr: 'Neuf, s’il vous plaît, par sécurité.' }
      - product: cotton-bodysuits
        quantityWanted: 3
        acceptsSecondHand: true
        claims: [{ guest: cousins, daysAgo: 2 }]
      - product: folding-bath
        acceptsSecondHand: true
        claims:
          - guest: neighbours
            daysAgo: 21
            isReceived: true
            isThanked: true
            message: { en: Knock whenever you need a hand., fr: Frappez à la porte au moindre besoin. }
      - { product: musical-mobile }
      - product: picture-books
        claims:
          - guest: bookClub
            daysAgo: 7
            isReceived: true
            message: { en: For our youngest member., fr: Pour notre plus jeune membre. }
      - name: { en: Nappy fund, fr: Cagnotte couches }
        photo: piggy-bank
        category: care
        isGroupGift: true
        note: { en: Any amount helps., fr: Chaque petit geste compte. }
        claims: [{ guest: bookClub, amount: 4500, daysAgo: 7 }]
      - { product: changing-bag }
      - product: knitted-booties
        claims: [{ guest: mamie, daysAgo: 27, isReceived: true, isThanked: true }]
      - { product: hooded-towel, quantityWanted: 2 }
      - product: baby-monitor
        claims: [{ guest: papi, daysAgo: 14, isReceived: true, isThanked: true }]
      - { product: glass-bottles }
      - product: high-chair
        acceptsSecondHand: true
        note: { en: No hurry for this one., fr: Rien ne presse pour celle-ci. }
      - product: muslin-squares
        claims: [{ guest: colleagues, daysAgo: 1 }]
      - name: { en: A home-cooked meal, fr: Un petit plat maison }
        photo: home-cooked-meal
        category: other
        suggestedBudget: 1500
        quantityWanted: 4
        note:
          { en: For the first weeks. We eat everything!, fr: Pour les premières semaines. Nous aimons tout ! }
        claims: [{ guest: neighbours, daysAgo: 4 }]
      - product: bear-hat
        claims: [{ guest: mamie, daysAgo: 3 }]
      - { product: stacking-rings, acceptsSecondHand: true }
      - { product: soft-bibs, quantityWanted: 2 }

  - title: { en: 'Welcome, little cousin', fr: Bienvenue au petit cousin }
    welcome:
      en: We are looking after this list for the new parents.
      fr: Nous nous occupons de cette liste pour les nouveaux parents.
    birthMessage:
      en: Our family has grown! Thank you for all your kind words.
      fr: La famille s’est agrandie ! Merci pour tous vos mots doux.
    birthPhoto: knitted-booties
    bornDaysAgo: 12
    createdDaysAgo: 20
    dailyViewCounts: [5, 3, 1, 0, 2, 1, 0, 1]
    items:
      - product: musical-mobile
        claims: [{ guest: mamie, daysAgo: 10, isReceived: true, isThanked: true }]
      - { product: hooded-towel }
      - { product: soft-rabbit }
      - { product: picture-books, acceptsSecondHand: true }

  - title: { en: Baby shower ideas, fr: Idées pour la baby shower }
    status: archived
    createdDaysAgo: 15
    items:
      - { product: soft-bibs }
      - { product: stacking-rings }
