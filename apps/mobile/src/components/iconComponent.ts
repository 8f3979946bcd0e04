import type Folder from 'lucide-react-native/icons/folder';

/** The type that every lucide icon has. */
export type IconComponent = typeof Folder;
