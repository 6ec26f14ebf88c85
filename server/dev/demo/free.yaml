registries:
  - title: { en: Our little one, fr: Notre bébé }
    welcome:
      en: A few ideas, for those who asked. Thank you for thinking of us!
      fr: Quelques idées, pour celles et ceux qui en demandaient. Merci de penser à nous !
    dueInDays: 112
    createdDaysAgo: 6
    dailyViewCounts: [3, 1, 0, 2, 1]
    items:
      - { product: bedside-cot, isMustHave: true, acceptsSecondHand: true }
      - { product: baby-carrier }
      - product: night-light
        claims: [{ guest: mamie, daysAgo: 3 }]
      - { product: cotton-bodysuits, quantityWanted: 2 }
      - { product: folding-bath, acceptsSecondHand: true }
      - { product: muslin-squares }
      - product: soft-rabbit
        claims: [{ guest: neighbours, daysAgo: 1 }]
      - { product: stacking-rings }
