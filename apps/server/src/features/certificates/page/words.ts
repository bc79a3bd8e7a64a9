import type { Language } from '@makerspace/domain/people';

const en = {
  valid: 'Valid certificate',
  validText: 'This certificate was issued here and has not been revoked.',
  revoked: 'Revoked certificate',
  revokedText: 'The hub has withdrawn this certificate. Do not accept it.',
  revokedOn: 'Revoked on',
  replaced: 'Replaced certificate',
  replacedText:
    'The hub corrected this certificate and issued it again under a new code. This one is no longer valid, so ask for the new one.',
  replacedOn: 'Replaced on',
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
    'A certificate alone does not prove who holds it, because it carries no name or photo. It is not a grade or a state qualification.',
  issuedBy: 'Issued by',
  contact: 'Contact',
  holderTitle: 'Is it this family’s certificate?',
  holderText:
    'Ask the parent or guardian to open it in their app and tap “Prove it is ours”. Type the code that they get.',
  holderCode: 'Guardian’s code',
  holderSubmit: 'Check the holder',
  holderConfirmed: 'Holder confirmed',
  holderConfirmedText:
    'A guardian of this child made this code in the last 15 minutes, to present this certificate.',
  holderRefused:
    'Not confirmed. The code is wrong, has expired or was tried too often. Ask for a new one.',
  holderMalformed: 'A guardian’s code has 8 digits. Check that none is missing.',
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
  replaced: 'மாற்றப்பட்ட சான்றிதழ்',
  replacedText:
    'நிலையம் இதைத் திருத்திப் புதிய குறியீட்டுடன் மீள வழங்கியுள்ளது. இது இனிச் செல்லுபடியாகாது; புதியதைக் கேளுங்கள்.',
  replacedOn: 'மாற்றிய திகதி',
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
    'சான்றிதழில் பெயரோ புகைப்படமோ இல்லாததால், அதை வைத்திருப்பவர் யார் என்பதைச் சான்றிதழ் மட்டும் நிரூபிக்காது. இது பெறுபேறோ அரச தகைமையோ அல்ல.',
  issuedBy: 'வழங்கியோர்',
  contact: 'தொடர்புக்கு',
  holderTitle: 'இது இக்குடும்பத்தின் சான்றிதழா?',
  holderText:
    'பாதுகாவலரிடம் செயலியில் இதைத் திறந்து “எங்களுடையது என நிரூபி” என்பதைத் தட்டச் சொல்லுங்கள். வரும் குறியீட்டை உள்ளிடுங்கள்.',
  holderCode: 'பாதுகாவலரின் குறியீடு',
  holderSubmit: 'உரிமையைச் சரிபார்',
  holderConfirmed: 'உரிமை உறுதியானது',
  holderConfirmedText:
    'இச்சான்றிதழைக் காட்ட, இப்பிள்ளையின் பாதுகாவலர் கடந்த 15 நிமிடங்களுக்குள் இக்குறியீட்டைப் பெற்றார்.',
  holderRefused:
    'உறுதியாகவில்லை. குறியீடு தவறானது, காலாவதியானது அல்லது பலமுறை முயலப்பட்டது. புதியதைக் கேளுங்கள்.',
  holderMalformed: 'பாதுகாவலரின் குறியீட்டில் 8 இலக்கங்கள் இருக்கும். ஏதும் விடுபட்டதா எனப் பாருங்கள்.',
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
  replaced: 'ප්‍රතිස්ථාපනය කළ සහතිකයකි',
  replacedText:
    'මධ්‍යස්ථානය මෙය නිවැරදි කර නව කේතයක් සමඟ යළි නිකුත් කර ඇත. මෙය තවදුරටත් වලංගු නැති නිසා අලුත් එක ඉල්ලන්න.',
  replacedOn: 'ප්‍රතිස්ථාපනය කළ දිනය',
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
    'සහතිකවල නමක් හෝ ඡායාරූපයක් නැති නිසා, එය දරන්නේ කවුදැයි සහතිකයෙන් පමණක් තහවුරු නොවේ. මෙය සාමාර්ථයක් හෝ රාජ්‍ය සුදුසුකමක් නොවේ.',
  issuedBy: 'නිකුත් කළේ',
  contact: 'විමසීම්',
  holderTitle: 'මෙය මෙම පවුලේ සහතිකයද?',
  holderText: 'යෙදුමෙන් මෙය විවෘත කර “අපේ බව තහවුරු කරන්න” ඔබන ලෙස භාරකරුට කියන්න. ලැබෙන කේතය ඇතුළත් කරන්න.',
  holderCode: 'භාරකරුගේ කේතය',
  holderSubmit: 'හිමිකම පරීක්ෂා කරන්න',
  holderConfirmed: 'හිමිකම තහවුරුයි',
  holderConfirmedText:
    'මෙම සහතිකය ඉදිරිපත් කිරීමට, මෙම දරුවාගේ භාරකරුවෙක් පසුගිය මිනිත්තු 15 තුළ මෙම කේතය ලබාගෙන ඇත.',
  holderRefused: 'තහවුරු නොවීය. කේතය වැරදියි, කල් ඉකුත් වී ඇත, නැතහොත් වැඩි වාරයක් උත්සාහ කර ඇත. අලුත් එකක් ඉල්ලන්න.',
  holderMalformed: 'භාරකරුගේ කේතයේ ඉලක්කම් 8ක් ඇත. කිසිවක් මඟහැරී ඇත්දැයි බලන්න.',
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
