export const getCreateBody = ({ targetId, fields }) => ({ ...fields, id: targetId });

export const getUpdateBody = ({ editedAt, fields }) => ({ ...fields, editedAt });
