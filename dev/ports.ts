/** The ports of one development environment, which are consecutive from the server's. */
export function getPorts(serverPort: number) {
  return { server: serverPort, preview: serverPort + 1, metro: serverPort + 2 };
}

export function getServerPort(previewPort: number): number {
  return previewPort - 1;
}
