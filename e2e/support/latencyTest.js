/**
 * Starts "Tap to the flash", then taps `delaysMs[i]` after the Sofa light visibly
 * flashes for the i-th time. The taps run in the page, without the driver's delay.
 */
export const tapAfterFlashes = (app, delaysMs) =>
  app.getControl('button', 'Tap to the flash').evaluate(async (pad, delays) => {
    const waitForFlash = () =>
      new Promise(resolve => {
        const unsubscribe = window.fakes.lights.addStateListener(
          (id, state) => {
            if (id === 'sofa' && state.brightness === 100) {
              unsubscribe();
              resolve();
            }
          },
        );
      });

    pad.click();
    for (const delayMs of delays) {
      await waitForFlash();
      await new Promise(resolve => setTimeout(resolve, delayMs));
      pad.click();
    }
  }, delaysMs);
