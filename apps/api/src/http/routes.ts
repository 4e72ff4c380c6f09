import { RequestMethod, type INestApplicationContext } from '@nestjs/common';
import { DiscoveryService, MetadataScanner, Reflector } from '@nestjs/core';
import { OPEN_ROUTE } from './access';

export interface Route {
  method: string;
  path: string;
  open: boolean;
}

/** Every route that the controllers declare. */
export function listRoutes(app: INestApplicationContext): Route[] {
  const reflector = app.get(Reflector);
  const controllers = app.get(DiscoveryService).getControllers();
  return controllers.flatMap(({ metatype: controller }) => {
    if (!controller) return [];
    return app
      .get(MetadataScanner)
      .getAllMethodNames(controller.prototype)
      .map((name): (() => unknown) => controller.prototype[name])
      .filter((handler) => reflector.get('path', handler) !== undefined)
      .map((handler) => {
        const parts = [controller, handler].map((target) => reflector.get<string>('path', target));
        return {
          method: RequestMethod[reflector.get<RequestMethod>('method', handler)],
          path: `/${parts.join('/').split('/').filter(Boolean).join('/')}`,
          open: reflector.get(OPEN_ROUTE, handler) === true,
        };
      });
  });
}
