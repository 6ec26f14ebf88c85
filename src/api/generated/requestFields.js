// Generated from server/openapi.yaml by `npm run api:generate`. Do not edit.

export const REQUEST_FIELDS = {
  "AccountUpdate": [
    "displayName",
    "locale",
    "timeZone",
    "notifyItemGiven",
    "notifyDailySummary"
  ],
  "RegistryCreate": [
    "title",
    "babyName",
    "dueDate",
    "welcome",
    "deliveryDetails",
    "paymentInstructions"
  ],
  "RegistryUpdate": [
    "title",
    "babyName",
    "dueDate",
    "welcome",
    "showGiverNames",
    "showBabyName",
    "hideClaims",
    "status",
    "deliveryDetails",
    "paymentInstructions",
    "birthDate",
    "birthMessage",
    "birthPhotoId"
  ],
  "ItemCreate": [
    "name",
    "sourceUrl",
    "imageUrl",
    "photoId",
    "price",
    "currency",
    "suggestedBudget",
    "quantityWanted",
    "note",
    "category",
    "isMustHave",
    "acceptsSecondHand",
    "isGroupGift"
  ],
  "ItemUpdate": [
    "name",
    "sourceUrl",
    "imageUrl",
    "photoId",
    "price",
    "currency",
    "suggestedBudget",
    "quantityWanted",
    "note",
    "category",
    "isMustHave",
    "acceptsSecondHand",
    "isGroupGift"
  ],
  "GiftRecord": [
    "giverName",
    "quantity",
    "amount"
  ],
  "ClaimUpdate": [
    "isReceived",
    "isThanked"
  ],
  "ChecklistEntryCreate": [
    "category",
    "label"
  ],
  "ChecklistEntryUpdate": [
    "label",
    "done",
    "linkedItemId"
  ]
};
