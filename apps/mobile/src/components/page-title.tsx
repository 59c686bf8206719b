/** Names the browser's tab. A phone has none. */
export function PageTitle(_props: { title: string }) {
  return null;
}
