// Runs the compiled server with a clock that follows the test clock of the parent process.
const buildDirectory = new URL('../../dist/', import.meta.url);
const { systemClock } = await import(new URL('adapters/clock.js', buildDirectory).href);

let offsetMs = Number(process.env.CLOCK_OFFSET_MS);
systemClock.getTime = () => new Date(Date.now() + offsetMs);

process.on('message', (message) => {
  offsetMs = message.offsetMs;
  process.send('clock_set');
});
// The channel must not keep a stopped server alive, and the server must not outlive its parent.
process.on('disconnect', () => process.exit());
process.channel.unref();

await import(new URL('main.js', buildDirectory).href);
