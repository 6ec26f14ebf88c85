# The sample shop's catalogue, by slug. Prices are in euro cents, and each photo is art/<slug>.svg.
compact-stroller:
  name: { en: 'Compact stroller', fr: 'Poussette compacte' }
  description: Folds with one hand, reclines flat from birth and fits in a cabin locker.
  category: equipment
  price: 44900
bedside-cot:
  name: { en: 'Bedside cot', fr: 'Berceau cododo' }
  description: Beech legs, six heights and a breathable mattress for the first six months.
  category: nursery
  price: 18900
baby-carrier:
  name: { en: 'Baby carrier', fr: 'Porte-bébé physiologique' }
  description: Soft linen with padded straps that adjust to every wearer, from 3 to 15 kg.
  category: equipment
  price: 12900
car-seat:
  name: { en: 'Rear-facing car seat', fr: 'Siège auto dos à la route' }
  description: A five-point harness, a newborn insert and a cover that goes in the wash.
  category: equipment
  price: 21900
sleeping-bag:
  name: { en: 'Starry sleeping bag', fr: 'Gigoteuse étoilée' }
  description: Quilted organic cotton, 2.5 tog, with a two-way zip for night changes.
  category: nursery
  price: 3990
musical-mobile:
  name: { en: 'Musical mobile', fr: 'Mobile musical' }
  description: A felt star, moon and cloud turn slowly to a wind-up lullaby.
  category: nursery
  price: 4490
night-light:
  name: { en: 'Star night light', fr: 'Veilleuse étoile' }
  description: A warm, dimmable glow that lasts three nights on one charge.
  category: nursery
  price: 2990
cotton-bodysuits:
  name: { en: 'Cotton bodysuits, pack of 2', fr: 'Lot de 2 bodies en coton' }
  description: Envelope necks and flat seams, in sizes from newborn to 12 months.
  category: clothing
  price: 2490
knitted-booties:
  name: { en: 'Knitted booties', fr: 'Chaussons en tricot' }
  description: Merino wool with ribbed cuffs that stay on kicking feet.
  category: clothing
  price: 1600
bear-hat:
  name: { en: 'Bear hat', fr: 'Bonnet ourson' }
  description: A fine knit with a jersey lining and two round ears.
  category: clothing
  price: 1450
folding-bath:
  name: { en: 'Folding bath', fr: 'Baignoire pliable' }
  description: Folds to 9 cm and hangs behind the door. The duck is included.
  category: care
  price: 3490
hooded-towel:
  name: { en: 'Hooded towel', fr: 'Cape de bain' }
  description: A generous square of bamboo towelling with a hood.
  category: care
  price: 2290
glass-bottles:
  name: { en: 'Glass bottles, set of 2', fr: 'Duo de biberons en verre' }
  description: 150 ml and 240 ml, with slow-flow teats and easy-to-read markings.
  category: feeding
  price: 2790
high-chair:
  name: { en: 'Wooden high chair', fr: 'Chaise haute en bois' }
  description: A removable tray and a footrest that moves down as legs grow.
  category: feeding
  price: 11900
soft-bibs:
  name: { en: 'Soft bibs, pack of 2', fr: 'Lot de 2 bavoirs' }
  description: Three absorbent layers and two neck sizes.
  category: feeding
  price: 1290
wooden-play-gym:
  name: { en: 'Wooden play gym', fr: 'Arche d’éveil en bois' }
  description: A bentwood arch, three hanging toys and a padded mat.
  category: toys
  price: 6900
stacking-rings:
  name: { en: 'Stacking rings', fr: 'Anneaux à empiler' }
  description: Four maple rings in water-based colours, from 10 months.
  category: toys
  price: 1890
soft-rabbit:
  name: { en: 'Soft rabbit', fr: 'Doudou lapin' }
  description: Long ears to hold, an embroidered face, and machine washable.
  category: toys
  price: 2400
picture-books:
  name: { en: 'First picture books', fr: 'Premiers livres d’images' }
  description: Three board books with rounded corners, for bedtime.
  category: toys
  price: 2100
changing-bag:
  name: { en: 'Changing backpack', fr: 'Sac à dos à langer' }
  description: Eleven pockets, a fold-out mat and clips for the stroller.
  category: hospital_bag
  price: 7900
muslin-squares:
  name: { en: 'Muslin squares, set of 3', fr: 'Lot de 3 langes' }
  description: Double cotton gauze, 70 × 70 cm, softer with every wash.
  category: hospital_bag
  price: 1990
baby-monitor:
  name: { en: 'Baby monitor', fr: 'Babyphone' }
  description: Clear sound up to 300 m, with the room temperature on the display.
  category: equipment
  price: 8900
