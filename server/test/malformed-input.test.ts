import * as contract from '@homestow/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import {
  malformedBody,
  malformedHeaders,
  malformedText,
  malformedValue,
} from './support/malformed-values';
import { listRegisteredRoutes } from './support/registered-routes';
import { getSuccessBody, hashContent } from './support/test-client';
import { createSessionClient } from './support/test-durability';
import { OWNER_CLAIM, startClaimedServer } from './support/test-server';

const SEED = 20_270_108;
const REQUESTS_PER_ROUTE = 40;
const TIMEOUT_MS = 240_000;

const FIELD_NAMES = Object.values(contract).flatMap(value =>
  value instanceof z.ZodObject ? Object.keys(value.shape) : [],
);

/** Creates one of each resource, so that the rest of a request with one fault is valid. */
async function createValidRequest(client, memberId) {
  const create = async (path, json) => getSuccessBody(await client.post(path, json));
  const file = await client.uploadFile('data.bin');
  const fileItemIds = [file.id];
  const upload = getSuccessBody(await client.createUpload('draft.bin', 'draft'));
  const circle = await create('/circles', { name: 'Family' });
  const post = await create('/posts', { circleId: circle.id, fileItemIds });
  const shareLink = await create('/share-links', { fileItemIds });
  return {
    /** By the path segment that precedes the parameter. */
    parameters: {
      files: file.id,
      uploads: upload.id,
      circles: circle.id,
      posts: post.id,
      'share-links': shareLink.id,
      s: shareLink.token,
      users: memberId,
      members: memberId,
    },
    fields: {
      ...OWNER_CLAIM,
      deviceCode: client.session.deviceId,
      name: 'name',
      text: 'text',
      parentId: (await create('/files', { name: 'Directory' })).id,
      fileItemIds,
      circleId: circle.id,
      postId: post.id,
      offset: 0,
      sizeBytes: 5,
      quotaBytes: 5,
      contentHash: hashContent('draft'),
      date: '2027-01-08',
    },
  };
}

function sendRequest(client, route, { parameters, fields, body, headers }) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern
    .replace(/[{}]/g, '')
    .replace(/(?<=([\w-]*)\/)[:*]\w+/g, (_match, segment) => parameters[segment] ?? '1');
  const hasBody = !['GET', 'HEAD'].includes(method);
  const query = new URLSearchParams(
    Object.entries(hasBody ? { offset: fields.offset } : fields).flatMap(([name, value]) =>
      [value ?? []]
        .flat()
        .map(item => [name, item instanceof Object ? JSON.stringify(item) : item]),
    ),
  );
  return client.sendRequest(method, `${path}?${query}`, {
    body: hasBody ? (body ?? JSON.stringify(fields)) : undefined,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

/** Starts with every field invalid, and corrects the one that each response names. */
async function discoverFieldNames(client, route, validRequest) {
  const fields = Object.fromEntries(FIELD_NAMES.map(name => [name, [{}, {}]]));
  const fieldNames = [];
  for (;;) {
    const response = await sendRequest(client, route, { parameters: {}, fields });
    const name = response.body.field?.split('.')[0];
    if (!name || fieldNames.includes(name)) {
      return fieldNames;
    }
    fieldNames.push(name);
    fields[name] = validRequest.fields[name];
  }
}

function createMalformedRequests(route, validRequest, fieldNames) {
  const { parameters, fields } = validRequest;
  const segments = [...route.matchAll(/([\w-]*)\/[:*]/g)].map(match => match[1]);
  const malformedSegment = fc.oneof(
    { arbitrary: malformedText.map(text => encodeURIComponent(text.toWellFormed())), weight: 5 },
    fc.constantFrom('%', '%E0%A4%A', '%ED%A0%80'),
  );
  const changes = fc.oneof(
    malformedHeaders.map(headers => ({ headers })),
    malformedBody.map(body => ({ body })),
    ...segments.map(segment => ({
      arbitrary: malformedSegment.map(text => ({ parameters: { ...parameters, [segment]: text } })),
      weight: 3,
    })),
    ...fieldNames.map(name => ({
      arbitrary: malformedValue.map(value => ({ fields: { ...fields, [name]: value } })),
      weight: 3,
    })),
  );
  return fc
    .sample(changes, { seed: SEED + route.length, numRuns: REQUESTS_PER_ROUTE })
    .map(change => ({ ...validRequest, ...change }));
}

it('answers malformed input on every route without a 500', { timeout: TIMEOUT_MS }, async () => {
  const { server, owner } = await startClaimedServer();
  const member = await server.createMember('member');
  const fieldNamesByRoute = {};
  const failures = [];

  for (const route of listRegisteredRoutes(server)) {
    // An earlier route may have revoked the session or deleted the resources.
    const client = await createSessionClient(server, owner.userId);
    const validRequest = await createValidRequest(client, member.userId);
    fieldNamesByRoute[route] = await discoverFieldNames(client, route, validRequest);
    for (const request of createMalformedRequests(route, validRequest, fieldNamesByRoute[route])) {
      if ((await sendRequest(client, route, request)).status === 500) {
        failures.push({ route, request });
      }
    }
  }

  expect(fieldNamesByRoute['POST /uploads']).toEqual(
    Object.keys(contract.createUploadSchema.shape),
  );
  expect(failures).toEqual([]);
  expect(server.logLines.filter(line => line.includes('"level":50'))).toEqual([]);
});
