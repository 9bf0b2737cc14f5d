import { CAMERA_SCENES } from './camera';
import { CONVERSATION_SCENES } from './conversation';
import { CRASH_SCENES } from './crash';
import { DETAIL_SCENES } from './detail';
import { DICTIONARY_SCENES } from './dictionary';
import { DOCUMENT_SCENES } from './document';
import { FULL_SCREEN_SCENES } from './fullScreen';
import { HISTORY_SCENES } from './history';
import { HOME_SCENES } from './home';
import { HOME_NOTICE_SCENES } from './homeNotices';
import { INCOMING_SCENES } from './incoming';
import { PHRASEBOOK_SCENES } from './phrasebook';
import { PICKER_SCENES } from './picker';
import { ABOUT_SCENES, EXPORT_SCENES, SETTINGS_SCENES } from './settings';
import { VOICE_SCENES } from './voice';

export const SCENES = [
  ...HOME_SCENES,
  ...HOME_NOTICE_SCENES,
  ...PICKER_SCENES,
  ...FULL_SCREEN_SCENES,
  ...HISTORY_SCENES,
  ...DETAIL_SCENES,
  ...DICTIONARY_SCENES,
  ...PHRASEBOOK_SCENES,
  ...SETTINGS_SCENES,
  ...EXPORT_SCENES,
  ...ABOUT_SCENES,
  ...VOICE_SCENES,
  ...CONVERSATION_SCENES,
  ...CAMERA_SCENES,
  ...DOCUMENT_SCENES,
  ...INCOMING_SCENES,
  ...CRASH_SCENES,
];
