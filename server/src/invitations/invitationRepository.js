/** The inviter is always the creator, because a registry with a co-owner cannot have an invitation. */
export const listInvitationsTo = (database, email) =>
  database('invitations')
    .join('registries', 'registries.id', 'invitations.registryId')
    .join('users', 'users.id', 'registries.creatorId')
    .where({ 'invitations.email': email, 'registries.deletedAt': null })
    .orderBy(['invitations.createdAt', 'invitations.id'])
    .select(
      'invitations.id',
      'registries.title as registryTitle',
      'users.email as inviterEmail',
      'users.displayName as inviterName',
    );

export const findInvitation = (database, criteria) => database('invitations').where(criteria).first();

export const insertInvitation = (transaction, invitation) => transaction('invitations').insert(invitation);

export const deleteInvitations = (transaction, criteria) =>
  transaction('invitations').where(criteria).delete();
