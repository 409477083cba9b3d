import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';

const DEFAULT_APPEARANCE = {icon: File, variant: 'grey'};

const APPEARANCES = [
  [/\.(pdf|ofd)$/i, {icon: FileText, variant: 'red'}],
  [/\.(docx?|wps|txt|rtf|md)$/i, {icon: FileText, variant: 'blue'}],
  [/\.(xlsx?|et|csv)$/i, {icon: FileSpreadsheet, variant: 'green'}],
  [/\.(pptx?|dps|key)$/i, {icon: Presentation, variant: 'amber'}],
  [/\.(zip|rar|7z|gz)$/i, {icon: FileArchive, variant: 'violet'}],
  [/\.(jpe?g|png|gif|webp|svg)$/i, {icon: FileImage, variant: 'blue'}],
];

/** Returns the `icon` and colour `variant` for a file name's extension. */
export const getFileAppearance = name =>
  APPEARANCES.find(([pattern]) => pattern.test(name))?.[1] ??
  DEFAULT_APPEARANCE;
