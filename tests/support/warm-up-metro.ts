/** Builds the bundle once, so that a cold Metro cache doesn't count against a test's timeout. */
export default async function warmUpMetro(config) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundlePath, baseURL), {
    // Metro then streams its progress, which keeps the request from timing out.
    headers: { accept: 'multipart/mixed' },
  });
  const body = await response.text();
  if (body.includes('X-Http-Status: 500')) {
    throw new Error(`Metro failed to build the bundle:\n${body.slice(-3000)}`);
  }
}
