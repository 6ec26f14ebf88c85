export const findImageOwner = (database, id) => database('images').where({ id }).first('registryId');
