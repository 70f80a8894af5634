export default [
  {
    name: 'app-lock-locked',
    path: '/more',
    async prepare(page) {
      await page.getByRole('switch', { name: /^App lock/ }).click();
      await page.getByRole('switch', { name: /^App lock/, checked: true }).waitFor();
      await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await page.getByText('Evenkeel is locked').waitFor();
    },
  },
];
