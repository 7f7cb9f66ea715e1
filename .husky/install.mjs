// CI needs no Git hooks, and an install without devDependencies has no husky.
if (!process.env.CI && process.env.NODE_ENV !== 'production') {
  const { default: installHooks } = await import('husky');
  console.log(installHooks());
}
