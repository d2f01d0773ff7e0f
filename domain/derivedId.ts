import { parse, v5 } from 'uuid';

const NAMESPACE = parse('6f1f0c52-7c0e-4b8e-9d55-3d1b6a7e42c9');

/** The same parts give the same id on every device and on the server. */
export const derivedId = (...parts: (string | number)[]) => v5(parts.join('/'), NAMESPACE);
