import { pageQuerySchema } from '../database/pagination.js';
import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { idParamsSchema } from '../http/schemas.js';
import { ownReviewSchema, reviewInputSchema, reviewPageSchema } from './reviews.schemas.js';
import { deleteReview, listReviews, reportReview, saveReview } from './reviews.service.js';

export function registerReviewRoutes(api: Api, { database, getNow }: Dependencies): void {
  registerEndpoint(api, {
    method: 'put',
    path: '/exhibitions/:id/review',
    operationId: 'saveReview',
    summary: "Create or replace the caller's review of a visited exhibition",
    authentication: 'required',
    params: idParamsSchema,
    body: reviewInputSchema,
    responses: { 200: ownReviewSchema },
  }).handle(async ({ params, body, user }) => ({
    status: 200,
    body: await saveReview(database, user.id, params.id, body, getNow()),
  }));

  registerEndpoint(api, {
    method: 'delete',
    path: '/exhibitions/:id/review',
    operationId: 'deleteReview',
    summary: "Delete the caller's review, if there is one",
    authentication: 'required',
    params: idParamsSchema,
    responses: { 204: null },
  }).handle(async ({ params, user }) => {
    await deleteReview(database, user.id, params.id);
    return { status: 204 };
  });

  registerEndpoint(api, {
    method: 'get',
    path: '/exhibitions/:id/reviews',
    operationId: 'listReviews',
    summary: "List other members' written reviews, newest first",
    authentication: 'optional',
    params: idParamsSchema,
    query: pageQuerySchema,
    responses: { 200: reviewPageSchema },
  }).handle(async ({ params, query, user }) => ({
    status: 200,
    body: await listReviews(database, user?.id, params.id, query.cursor),
  }));

  registerEndpoint(api, {
    method: 'post',
    path: '/reviews/:id/report',
    operationId: 'reportReview',
    summary: 'Report a review to the operator and hide it from the caller',
    authentication: 'required',
    params: idParamsSchema,
    responses: { 204: null },
  }).handle(async ({ params, user }) => {
    await reportReview(database, user.id, params.id, getNow());
    return { status: 204 };
  });
}
