import ipaddr from 'ipaddr.js';

/** @typedef {(target: { address: string, port: number }) => boolean} AddressPolicy */

/** @type {AddressPolicy} */
export const isPublicAddress = ({ address }) => ipaddr.process(address).range() === 'unicast';
