// Generated from server/openapi.yaml by `npm run api:generate`. Do not edit.

export const LIMITS = {
  "maxAmountMajorUnits": 100000,
  "maxItemsPerRegistry": 1000,
  "maxChecklistEntries": 1000,
  "maxPhotoBytes": 10485760,
  "maxPhotoPixels": 50000000,
  "freeActiveRegistries": 1
};

export const MAX_LENGTHS = {
  "Title": 80,
  "ItemName": 120,
  "GiverName": 60,
  "OptionalName": 60,
  "LongText": 500,
  "ChecklistLabel": 120,
  "Url": 2048,
  "Email": 254
};

export const QUANTITY_RANGE = {
  "min": 1,
  "max": 20
};

export const ITEM_CATEGORIES = [
  "nursery",
  "hospital_bag",
  "equipment",
  "clothing",
  "care",
  "feeding",
  "toys",
  "other"
];

export const CHECKLIST_CATEGORIES = [
  "nursery",
  "hospital_bag",
  "equipment",
  "clothing",
  "care",
  "feeding"
];

export const LOCALES = [
  "fr",
  "en"
];
