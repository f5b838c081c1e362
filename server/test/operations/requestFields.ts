import type { SampleRequest } from './sample';

/** The keys that lead to a value: ["body", "items", "0", "amount"]. */
type FieldPath = readonly string[];

export interface Field {
  path: FieldPath;
  value: unknown;
}

function listChildren(value: unknown): [string, unknown][] {
  const isContainer = typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
  return isContainer ? Object.entries(value) : [];
}

function listNestedFields(value: unknown, path: FieldPath): Field[] {
  return listChildren(value).flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listNestedFields(child, [...path, key]),
  ]);
}

/** Every path parameter, query parameter and JSON value of the request, at any depth. */
export function listFields(request: SampleRequest) {
  return listChildren(request).flatMap(([part, value]) => listNestedFields(value, [part]));
}

function replaceValue(container: unknown, path: FieldPath, newValue: unknown): unknown {
  const [firstKey, ...otherKeys] = path;
  if (firstKey === undefined) {
    return newValue;
  }
  const entries = listChildren(container).map(([key, child]): [string, unknown] => [
    key,
    key === firstKey ? replaceValue(child, otherKeys, newValue) : child,
  ]);
  return Array.isArray(container) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}

/** A copy of `request` with `value` at `path`. */
export function replaceField(request: SampleRequest, { path, value }: Field): SampleRequest {
  return replaceValue(request, path, value) as SampleRequest;
}
