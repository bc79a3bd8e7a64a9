import type { files as english } from '../en/files';

export const files: typeof english = {
  open: 'විවෘත කරන්න',
  save: 'සුරකින්න',
  downloading: 'බාගත වෙමින්',
  progress: 'බාගත වෙමින්: {{percent}}%',
  kept: 'අන්තර්ජාලය නැතිවත් විවෘත වේ',
  ready: '“{{name}}” විවෘත කිරීමට සූදානම්.',
  savedNamed: '“{{name}}” සුරැකුණා.',
  failedNamed: '“{{name}}” බාගත වුණේ නැත.',
  linkCopied: 'සබැඳිය පිටපත් විය. ඕනෑම තැනක අලවන්න.',
  saved: {
    appFolder: 'Files යෙදුමේ Makerspace ෆෝල්ඩරයේ ඇත.',
    chosenFolder: 'ඔබේ ගොනු යෙදුමේ “{{folder}}” ෆෝල්ඩරයේ ඇත.',
    unnamedFolder: 'ඔබේ ගොනු යෙදුමේ, ඔබ තෝරාගත් ෆෝල්ඩරයේ ඇත.',
    downloads: 'ඔබේ බාගැනීම් අතර ඇත.',
  },
  errors: {
    download_incomplete: 'ගොනුව සම්පූර්ණයෙන් ලැබුණේ නැත. සම්බන්ධතාව බලා නැවත උත්සාහ කරන්න.',
    file_not_saved: 'ගොනුව සුරැකිය නොහැකි විය. ඉඩ තිබේදැයි බලා නැවත උත්සාහ කරන්න.',
    no_viewer: 'මෙම උපාංගයේ කිසිදු යෙදුමකට ගොනුව විවෘත කළ නොහැකි විය. ඒ වෙනුවට එය සුරකින්න.',
    tab_blocked: 'ගොනුව සූදානම්, නමුත් බ්‍රවුසරය ටැබයක් විවෘත කළේ නැත. නැවත උත්සාහ කරන්න.',
    not_shared: 'සබැඳිය බෙදාගත නොහැකි විය. නැවත උත්සාහ කරන්න.',
  },
};
