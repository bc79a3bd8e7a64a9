export const browser = {
  update: {
    title: 'A new version is ready',
    message: 'Updating needs no signal, and keeps whatever is waiting to be sent.',
    apply: 'Update',
  },
  eviction: {
    title: 'This browser may delete unsent work',
    send: 'Open the app where there is signal as soon as you can, and within 7 days.',
    thenInstall:
      'Once everything is sent, add the app to your home screen from the browser’s menu.',
    install:
      'It is safer on your home screen. Choose “Add to Home Screen” in the browser’s menu (on an iPhone, under Share), and open the app from there.',
  },
};
