const { createOwner } = require('./serverApi');

/** Returns a new user who has accepted `owner`'s invitation to `registry`. */
async function addCoOwner(owner, registry) {
  const coOwner = await createOwner();
  await owner.send('PUT', `/registries/${registry.id}/invitation`, { email: coOwner.user.email });
  const { invitations } = await coOwner.send('GET', '/invitations');
  await coOwner.send('POST', `/invitations/${invitations[0].id}/accept`);
  return coOwner;
}

module.exports = { addCoOwner };
