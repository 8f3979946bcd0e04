import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';

import type { IconComponent } from './iconComponent';

const ICONS_BY_EXTENSION: [RegExp, IconComponent][] = [
  [/\.(jpe?g|png|gif|webp|hei[cf]|avif|dng|svg)$/i, Image],
  [/\.(mp4|mov|mkv|webm|3gp|avi)$/i, Film],
  [/\.(mp3|m4a|aac|flac|ogg|opus|wav)$/i, Music],
  [/\.(xlsx?|ods|csv)$/i, FileSpreadsheet],
  [/\.(txt|md|pdf|docx?|odt|rtf|epub)$/i, FileText],
  [/\.(zip|7z|rar|gz|tar)$/i, FileArchive],
];

export function getFileIcon(path: string): IconComponent {
  return ICONS_BY_EXTENSION.find(([pattern]) => pattern.test(path))?.[1] ?? File;
}
