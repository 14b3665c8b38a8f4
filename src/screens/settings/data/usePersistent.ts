import { useBooksQuery, useDevice } from '../../../contexts';

/** False once the browser has refused to promise that it will keep the books. Some browsers ask the user. */
export function usePersistent(enabled = true): boolean {
  const device = useDevice();
  return useBooksQuery([], () => device.persistence.request(), { once: true, enabled }).data ?? true;
}
