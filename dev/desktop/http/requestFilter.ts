import type { Protocol } from '../options';
import type { DesktopRequest } from './messages';

/** An omitted key matches everything. */
export interface RequestFilter {
  protocol?: Protocol;
  method?: string;
  /** A string must equal the whole path. */
  path?: string | RegExp;
}

export function matchesFilter(request: DesktopRequest, filter: RequestFilter): boolean {
  const { protocol = request.protocol, method = request.method, path = request.path } = filter;
  const isPathMatch =
    typeof path === 'string' ? path === request.path : request.path.search(path) >= 0;
  return protocol === request.protocol && method === request.method && isPathMatch;
}
