import type { Feature } from '../../feature';

export const realtime: Feature = {
  sweeps: [
    {
      name: 'flush-events',
      async run(ctx) {
        await ctx.realtime.flush();
        return false;
      },
    },
  ],
  mount: (app, ctx) => ctx.realtime.socketServer?.mount(app),
};
