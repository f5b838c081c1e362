import { build } from 'tsup';

/** The reliability tests run the production build, as `npm start` does. */
export default function buildServer(): Promise<void> {
  return build({ silent: true });
}
