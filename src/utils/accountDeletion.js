const CONFIRMATION_WORDS = ['DELETE', 'SUPPRIMER'];

/** Either word is accepted in either language. */
export const isConfirmationWord = (text) => CONFIRMATION_WORDS.includes(text.trim().toUpperCase());

/** The owner who keeps `registry` after the deletion of `userId`, or undefined if the registry is deleted too. */
export const findOtherOwner = (registry, userId) => registry.owners.find((owner) => owner.id !== userId);
