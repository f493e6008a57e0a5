import { pageOf } from '@molaro/core/api/pages';
import { placeSchema, placesQuery } from '@molaro/core/api/places';
import { onlyPage } from '../db/paging';
import type { Api } from '../http/api';
import { findPlaces } from './gazetteer';

export function placeRoutes(api: Api): void {
  api.get(
    '/places',
    {
      schema: {
        summary: 'The places that fit an address, best first',
        querystring: placesQuery,
        response: { 200: pageOf(placeSchema) },
      },
    },
    async ({ query }) => onlyPage(findPlaces(query.address)),
  );
}
