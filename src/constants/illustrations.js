/** Square, each with its own tinted background. */
export const CATEGORY_ILLUSTRATIONS = {
  nursery: require('../../assets/art/nursery.svg'),
  hospital_bag: require('../../assets/art/hospital-bag.svg'),
  equipment: require('../../assets/art/equipment.svg'),
  clothing: require('../../assets/art/clothing.svg'),
  care: require('../../assets/art/care.svg'),
  feeding: require('../../assets/art/feeding.svg'),
  toys: require('../../assets/art/toys.svg'),
  other: require('../../assets/art/other.svg'),
};

/** Square, on a transparent background. */
export const ILLUSTRATIONS = {
  logo: require('../../assets/art/logo.svg'),
  balloons: require('../../assets/art/balloons.svg'),
  bell: require('../../assets/art/bell.svg'),
  chart: require('../../assets/art/chart.svg'),
  cloud: require('../../assets/art/cloud.svg'),
  envelope: require('../../assets/art/envelope.svg'),
  gift: require('../../assets/art/gift.svg'),
  magnifier: require('../../assets/art/magnifier.svg'),
  twoEggs: require('../../assets/art/two-eggs.svg'),
};
