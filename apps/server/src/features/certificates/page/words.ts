import type { Language } from '@makerspace/domain/people';

const en = {
  valid: 'Valid certificate',
  validText: 'This certificate was issued here and has not been revoked.',
  revoked: 'Revoked certificate',
  revokedText: 'The hub has withdrawn this certificate. Do not accept it.',
  revokedOn: 'Revoked on',
  unknown: 'No certificate found',
  unknownText:
    'No certificate here has this code. Check it for a typing mistake. If it is right, do not accept the certificate.',
  malformedText: 'A code has 16 letters and digits. Check that none is missing.',
  checkedAt: 'Checked',
  course: 'Course',
  code: 'Verification code',
  address: 'Address of this page',
  meaning: 'What this page tells you',
  proves:
    'The hub awarded this course to this student ID. Compare every detail above with the certificate that you hold.',
  provesNot:
    'It does not prove who the holder is, because certificates carry no name or photo. Ask the hub if you need to know. It is not a grade or a state qualification.',
  fileTitle: 'Have the PDF? Check that it is the original',
  fileText: 'Your browser compares it on this device. The file is not uploaded.',
  fileLabel: 'Choose the PDF',
  fileSame: 'This is the very file that was issued.',
  fileSameRevoked: 'This is the file that was issued, but the certificate has been revoked.',
  fileDiffers:
    'This file differs from the one that was issued. It was edited, saved again or scanned. Trust only the details on this page.',
  fileUnreadable: 'The file could not be read. Choose it again.',
  fingerprint: 'SHA-256 fingerprint of the issued PDF',
  formTitle: 'Verify a certificate',
  formText: 'Type the code printed beside the QR code. You do not need to sign in.',
  formHint: 'For example 7K2M-9QXD-4TB0-HW3E. Capitals, spaces and hyphens do not matter.',
  submit: 'Verify',
  another: 'Verify another certificate',
};
export type PageWords = typeof en;

const ta: PageWords = {
  valid: 'செல்லுபடியான சான்றிதழ்',
  validText: 'இச்சான்றிதழ் இங்கு வழங்கப்பட்டது. இது இரத்துச் செய்யப்படவில்லை.',
  revoked: 'இரத்துச் செய்யப்பட்ட சான்றிதழ்',
  revokedText: 'நிலையம் இச்சான்றிதழை மீளப் பெற்றுள்ளது. இதை ஏற்க வேண்டாம்.',
  revokedOn: 'இரத்துச் செய்த திகதி',
  unknown: 'சான்றிதழ் கிடைக்கவில்லை',
  unknownText:
    'இக்குறியீட்டுடன் இங்கு சான்றிதழ் எதுவும் இல்லை. தட்டச்சுப் பிழை உள்ளதா எனப் பாருங்கள். குறியீடு சரியெனில், சான்றிதழை ஏற்க வேண்டாம்.',
  malformedText: 'குறியீட்டில் 16 எழுத்துகளும் இலக்கங்களும் இருக்கும். ஏதும் விடுபட்டதா எனப் பாருங்கள்.',
  checkedAt: 'சரிபார்த்த நேரம்',
  course: 'பாடநெறி',
  code: 'சரிபார்ப்புக் குறியீடு',
  address: 'இப்பக்கத்தின் முகவரி',
  meaning: 'இப்பக்கம் கூறுவது',
  proves:
    'நிலையம் இந்த மாணவர் இலக்கத்துக்கு இப்பாடநெறிச் சான்றிதழை வழங்கியது. மேலுள்ள ஒவ்வொரு விவரத்தையும் உங்களிடமுள்ள சான்றிதழுடன் ஒப்பிடுங்கள்.',
  provesNot:
    'சான்றிதழில் பெயரோ புகைப்படமோ இல்லாததால், அதை வைத்திருப்பவர் யார் என்பதை இது நிரூபிக்காது. தேவையெனில் நிலையத்திடம் கேளுங்கள். இது பெறுபேறோ அரச தகைமையோ அல்ல.',
  fileTitle: 'PDF உள்ளதா? அது மூலப்பிரதியா எனப் பாருங்கள்',
  fileText: 'உங்கள் உலாவி இச்சாதனத்திலேயே ஒப்பிடும். கோப்பு பதிவேற்றப்படாது.',
  fileLabel: 'PDF ஐத் தெரிவுசெய்',
  fileSame: 'இது வழங்கப்பட்ட அதே கோப்பு.',
  fileSameRevoked: 'இது வழங்கப்பட்ட கோப்புதான், ஆனால் சான்றிதழ் இரத்துச் செய்யப்பட்டுள்ளது.',
  fileDiffers:
    'இக்கோப்பு வழங்கப்பட்டதிலிருந்து வேறுபடுகிறது. இது திருத்தப்பட்டோ, மீளச் சேமிக்கப்பட்டோ, ஸ்கேன் செய்யப்பட்டோ உள்ளது. இப்பக்கத்திலுள்ள விவரங்களை மட்டும் நம்புங்கள்.',
  fileUnreadable: 'கோப்பை வாசிக்க முடியவில்லை. மீண்டும் தெரிவுசெய்யுங்கள்.',
  fingerprint: 'வழங்கப்பட்ட PDF இன் SHA-256 அடையாளம்',
  formTitle: 'சான்றிதழைச் சரிபாருங்கள்',
  formText: 'QR குறியீட்டுக்கு அருகில் அச்சிடப்பட்ட குறியீட்டை உள்ளிடுங்கள். உள்நுழையத் தேவையில்லை.',
  formHint: 'உதாரணம்: 7K2M-9QXD-4TB0-HW3E. பெரிய எழுத்துகள், இடைவெளிகள், கோடுகள் பொருட்டல்ல.',
  submit: 'சரிபார்',
  another: 'வேறொரு சான்றிதழைச் சரிபார்',
};

const si: PageWords = {
  valid: 'වලංගු සහතිකයකි',
  validText: 'මෙම සහතිකය මෙහි නිකුත් කර ඇති අතර අවලංගු කර නැත.',
  revoked: 'අවලංගු කළ සහතිකයකි',
  revokedText: 'මධ්‍යස්ථානය මෙම සහතිකය ඉවත් කරගෙන ඇත. එය පිළිගන්න එපා.',
  revokedOn: 'අවලංගු කළ දිනය',
  unknown: 'සහතිකයක් හමු නොවීය',
  unknownText:
    'මෙම කේතය ඇති සහතිකයක් මෙහි නැත. ටයිප් කිරීමේ වරදක් තිබේදැයි බලන්න. කේතය නිවැරදි නම්, සහතිකය පිළිගන්න එපා.',
  malformedText: 'කේතයක අකුරු සහ ඉලක්කම් 16ක් ඇත. කිසිවක් මඟහැරී ඇත්දැයි බලන්න.',
  checkedAt: 'පරීක්ෂා කළ වේලාව',
  course: 'පාඨමාලාව',
  code: 'තහවුරු කිරීමේ කේතය',
  address: 'මෙම පිටුවේ ලිපිනය',
  meaning: 'මෙම පිටුවෙන් කියැවෙන දේ',
  proves:
    'මධ්‍යස්ථානය මෙම ශිෂ්‍ය අංකයට මෙම පාඨමාලාවේ සහතිකය පිරිනමා ඇත. ඉහත සෑම විස්තරයක්ම ඔබ ළඟ ඇති සහතිකය සමඟ සසඳන්න.',
  provesNot:
    'සහතිකවල නමක් හෝ ඡායාරූපයක් නැති නිසා, එය දරන්නේ කවුදැයි මෙයින් තහවුරු නොවේ. අවශ්‍ය නම් මධ්‍යස්ථානයෙන් විමසන්න. මෙය සාමාර්ථයක් හෝ රාජ්‍ය සුදුසුකමක් නොවේ.',
  fileTitle: 'PDF එක තිබේද? එය මුල් ගොනුවදැයි බලන්න',
  fileText: 'ඔබේ බ්‍රවුසරය එය මෙම උපාංගයේදීම සසඳයි. ගොනුව උඩුගත නොකෙරේ.',
  fileLabel: 'PDF එක තෝරන්න',
  fileSame: 'මෙය නිකුත් කළ ගොනුවමයි.',
  fileSameRevoked: 'මෙය නිකුත් කළ ගොනුවයි, නමුත් සහතිකය අවලංගු කර ඇත.',
  fileDiffers:
    'මෙම ගොනුව නිකුත් කළ ගොනුවට වඩා වෙනස්. එය සංස්කරණය කර, නැවත සුරකා හෝ ස්කෑන් කර ඇත. මෙම පිටුවේ ඇති විස්තර පමණක් විශ්වාස කරන්න.',
  fileUnreadable: 'ගොනුව කියවිය නොහැකි විය. නැවත තෝරන්න.',
  fingerprint: 'නිකුත් කළ PDF එකේ SHA-256 සලකුණ',
  formTitle: 'සහතිකයක් තහවුරු කරන්න',
  formText: 'QR කේතය අසල මුද්‍රිත කේතය ඇතුළත් කරන්න. ගිණුමකට ඇතුළු වීම අවශ්‍ය නැත.',
  formHint: 'උදාහරණය: 7K2M-9QXD-4TB0-HW3E. ලොකු අකුරු, හිස්තැන් සහ ඉරි වැදගත් නැත.',
  submit: 'තහවුරු කරන්න',
  another: 'වෙනත් සහතිකයක් තහවුරු කරන්න',
};

export const VERIFY_WORDS: Record<Language, PageWords> = { en, ta, si };
