import { Injectable, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import { ACCESS, type AccessRule, type Principal } from '../common/access';
import { Failure } from '../common/failure';

/** Holds every HTTP route to the access it declares. Sockets authenticate by their first frame. */
@Injectable()
export class AccessGuard extends AuthGuard('jwt') {
  constructor(private readonly reflector: Reflector) {
    super();
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    if (context.getType() !== 'http') return true;
    const targets = [context.getHandler(), context.getClass()];
    const rule = this.reflector.getAllAndOverride<AccessRule | undefined>(ACCESS, targets);
    if (rule === 'public') return true;
    await (super.canActivate(context) as Promise<boolean>);
    const { user } = context.switchToHttp().getRequest<{ user: Principal }>();
    if (!rule?.includes(user.role)) throw new Failure('forbidden');
    return true;
  }
}
