export async function leaveAndReturn(app) {
  await app.callFake('appLifecycle', 'setState', 'background');
  await app.callFake('appLifecycle', 'setState', 'active');
}

export const launchCampfire = (app, stored) =>
  app.launch({
    stored,
    fakes: {deepLinks: {initialUrl: 'emberbeat://start/campfire'}},
  });
