import { api } from '@pondok/core';
import { expect, test } from 'vitest';
import { ok, startSchool } from './support/school';

test('/openapi.json describes every route, to anyone', async () => {
  const { anyone } = await startSchool();
  const { openapi, paths, info } = await ok(anyone.get('/openapi.json'));
  expect(openapi).toBe('3.1.0');
  const described = Object.values(paths).flatMap(Object.values);
  expect(described.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(api).sort());
  expect(info.description).toContain('| 401 | `wrong_credentials` | Email or password incorrect |');

  const deposit = paths['/deposits'].post;
  expect(deposit).toMatchObject({ description: 'Roles: admin.', security: [{ session: [] }] });
  const { required, properties } = deposit.requestBody.content['application/json'].schema;
  expect(required).toEqual(expect.arrayContaining(['studentId', 'surah', 'grade']));
  expect(required).not.toContain('note');
  expect(properties.grade.enum).toEqual(['A', 'B', 'C', 'D']);
  expect(Object.keys(deposit.responses)).toEqual(['200', '201', 'default']);
  expect(paths['/students/{id}'].get.parameters).toMatchObject([{ in: 'path', name: 'id' }]);
  expect(paths['/deposits'].get.parameters.map(({ name }) => name)).toContain('cursor');
  expect(paths['/media'].post.requestBody.content).toHaveProperty(['multipart/form-data']);
  expect(paths['/auth/login'].post.security).toEqual([]);
});
