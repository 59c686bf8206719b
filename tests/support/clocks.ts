/** Moves both clocks on. Requests wait meanwhile: a phone that heard of the server's move first would move twice. */
export async function passMinutes(server, page, minutes) {
  let release;
  const moved = new Promise((resolve) => (release = resolve));
  await page.route('**', (route) => moved.then(() => route.fallback()));
  server.clock.advanceMinutes(minutes);
  await page.clock.fastForward(minutes * 60_000);
  release();
}
