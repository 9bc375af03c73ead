import AxeBuilder from '@axe-core/playwright';

/** What axe finds serious or worse on the page as it stands. */
export async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`);
}

export function watchConsole(page, findings) {
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()))
      findings.push(`${page.url()}: ${message.text()}`);
  });
}
