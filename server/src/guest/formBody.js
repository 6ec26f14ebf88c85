import { pickBy } from 'es-toolkit';
import express from 'express';
import { ForbiddenError } from '../common/errors.js';

// A post from another site arrives without the guest cookie, and its answer would replace that cookie.
function refuseCrossSiteRequest(request, _response, next) {
  if (request.get('Sec-Fetch-Site') === 'cross-site') {
    throw new ForbiddenError('Sec-Fetch-Site is cross-site', { code: 'cross_site_request' });
  }
  next();
}

function keepTextFields(request, _response, next) {
  request.body = pickBy(request.body ?? {}, (value) => typeof value === 'string');
  next();
}

/** Leaves `request.body` as an object of strings. A repeated field counts as absent. */
export const parseFormBody = [refuseCrossSiteRequest, express.urlencoded(), keepTextFields];
