export const files = {
  open: 'Open',
  save: 'Save',
  downloading: 'Downloading',
  progress: 'Downloading: {{percent}}%',
  kept: 'Opens offline',
  ready: '“{{name}}” is ready to open.',
  savedNamed: '“{{name}}” is saved.',
  failedNamed: '“{{name}}” was not downloaded.',
  linkCopied: 'Link copied. Paste it anywhere.',
  saved: {
    appFolder: 'Find it in the Files app, in the Makerspace folder.',
    chosenFolder: 'Find it in your file app, in the folder “{{folder}}”.',
    unnamedFolder: 'Find it in your file app, in the folder that you chose.',
    downloads: 'Find it in your downloads.',
  },
  errors: {
    download_incomplete: 'The file did not arrive whole. Check your connection and try again.',
    file_not_saved: 'The file could not be saved. Check that there is free space, and try again.',
    no_viewer: 'No app on this device could open the file. Save it instead.',
    tab_blocked: 'The file is ready, but the browser did not open a tab. Try again.',
    not_shared: 'The link could not be shared. Try again.',
  },
};
