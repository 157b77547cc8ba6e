import type { RouteName, Routes } from '@splitstep/shared/api/routes';
import type { Input, Reply } from '@splitstep/shared/api/types';
import type { MemberContext, RequestContext, UserContext } from '../services/core/context';

interface ContextByAccess {
  public: RequestContext;
  user: UserContext;
  member: MemberContext;
}

export type Handlers = {
  [N in RouteName]: (
    ctx: ContextByAccess[Routes[N]['access']],
    input: Input<N>,
  ) => Reply<N> | Promise<Reply<N>>;
};
