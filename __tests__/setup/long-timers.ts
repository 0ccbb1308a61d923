/**
 * Firebase Auth and Functions do not clear their timeout after a failed request, which keeps Jest
 * running after the last test. An unreferenced timer still fires while tests run.
 */
const MIN_UNREFERENCED_DELAY_MS = 5_000;

globalThis.setTimeout = new Proxy(setTimeout, {
  apply(target, thisArgument, args) {
    const timer = Reflect.apply(target, thisArgument, args);
    return args[1] >= MIN_UNREFERENCED_DELAY_MS ? timer.unref() : timer;
  },
});
