import { pageQuerySchema } from '../database/pagination.js';
import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { visitLimits } from './visit-limits.js';
import { countVisits, findVisitedIds, findVisitPage } from './visits.repository.js';
import {
  visitedIdsSchema,
  visitInputSchema,
  visitPageSchema,
  visitSchema,
} from './visits.schemas.js';
import { recordVisit } from './visits.service.js';

export function registerVisitRoutes(api: Api, { database, getNow }: Dependencies): void {
  registerEndpoint(api, {
    method: 'post',
    path: '/visits',
    operationId: 'createVisit',
    summary: 'Record a visit, or return the existing one',
    authentication: 'required',
    body: visitInputSchema,
    limits: visitLimits,
    responses: { 200: visitSchema, 201: visitSchema },
  }).handle(async ({ body, user }) => {
    const { visit, isNew } = await recordVisit(database, user.id, body, getNow());
    return isNew ? { status: 201, body: visit } : { status: 200, body: visit };
  });

  registerEndpoint(api, {
    method: 'get',
    path: '/me/visits',
    operationId: 'listVisits',
    summary: "List the caller's visits, newest first",
    authentication: 'required',
    query: pageQuerySchema,
    responses: { 200: visitPageSchema },
  }).handle(async ({ query, user }) => {
    const [page, counts] = await Promise.all([
      findVisitPage(database, user.id, query.cursor),
      countVisits(database, user.id),
    ]);
    return { status: 200, body: { ...page, ...counts } };
  });

  registerEndpoint(api, {
    method: 'get',
    path: '/me/visited-ids',
    operationId: 'getVisitedIds',
    summary: 'List the ids of the exhibitions and venues that the caller has visited',
    authentication: 'required',
    responses: { 200: visitedIdsSchema },
  }).handle(async ({ user }) => ({
    status: 200,
    body: await findVisitedIds(database, user.id, getNow()),
  }));
}
