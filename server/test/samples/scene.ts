import { api, dateAt, type Endpoint, type Role } from '@pondok/core';

export const ENDPOINTS: Record<string, Endpoint> = api;

/** Who calls a route, and the student whose records the call is about. */
export interface Scene {
  url: string;
  adminToken: string;
  caller: { role: Role; token: string };
  student: { id: string; classGroup: string };
}

/** One request to a route. `id` fills the path's `:id`. */
export interface Sample {
  id?: string;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
  file?: Uint8Array;
  /** A spare account in the caller's role, where the call would spoil the caller's own. */
  token?: string;
}

/** Makes, through the API, whatever records its request needs. It can be used again and again. */
export type Sampler = (scene: Scene) => Sample | Promise<Sample>;

/** The few fields that samplers read from replies. */
export interface Stored {
  id: string;
  url: string;
  token: string;
  status: string;
  studentId: string;
  items: Stored[];
  slips: Stored[];
}

export function today(): string {
  return dateAt({ utcOffsetMinutes: 420 }, new Date().toISOString());
}

export function unique(): string {
  return crypto.randomUUID().slice(0, 13);
}

export function pathOf(name: string, { id = '', query }: Sample): string {
  const search = String(new URLSearchParams(query));
  return ENDPOINTS[name]!.path.replace(':id', id) + (search && `?${search}`);
}

export function send(url: string, name: string, sample: Sample, token?: string): Promise<Response> {
  const form = new FormData();
  if (sample.file) form.append('file', new Blob([sample.file]), 'file');
  return fetch(url + pathOf(name, sample), {
    method: ENDPOINTS[name]!.method,
    headers: token ? { authorization: `Bearer ${sample.token ?? token}` } : {},
    body: sample.file ? form : JSON.stringify(sample.body),
  });
}

/** A step of a sampler's preparation, which must succeed. */
export async function step(
  scene: Scene,
  name: string,
  sample: Sample | Promise<Sample>,
  token = scene.adminToken,
): Promise<Stored> {
  const response = await send(scene.url, name, await sample, token);
  const text = await response.text();
  if (!response.ok) throw new Error(`${name} was refused with ${response.status}: ${text}`);
  return JSON.parse(text || '{}');
}

export function asAdmin(scene: Scene): Scene {
  return { ...scene, caller: { role: 'admin', token: scene.adminToken } };
}

/** A request about a record that the admin has just made, by another route and its sampler. */
export function about(name: string, sampler: Sampler, rest: Sample = {}): Sampler {
  return async (scene) => ({ id: (await step(scene, name, sampler(asAdmin(scene)))).id, ...rest });
}

export const nothing: Sampler = () => ({});
export const inPath: Sampler = ({ student }) => ({ id: student.id });
export const inFilter: Sampler = ({ student }) => ({ query: { studentId: student.id } });
export const ofClass: Sampler = ({ student }) => ({ query: { classGroup: student.classGroup } });
export const withReason = { body: { reason: 'Salah catat' } };

export const uploadImage: Sampler = async () => {
  const { default: sharp } = await import('sharp');
  const background = `#${unique().slice(0, 6)}`;
  const image = sharp({ create: { width: 360, height: 640, channels: 3, background } });
  return { file: await image.jpeg().toBuffer() };
};

export async function imageOfCaller(scene: Scene): Promise<string> {
  return (
    await step(
      scene,
      'uploadImage',
      uploadImage(scene),
      scene.caller.role === 'student' ? scene.caller.token : scene.adminToken,
    )
  ).url;
}
