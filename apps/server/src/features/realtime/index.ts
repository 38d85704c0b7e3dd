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
  async mount(app, ctx) {
    app.addHook('onClose', () => ctx.realtime.flush());
    await ctx.realtime.socketServer?.mount(app);
  },
};
