export { createDriveClient, type DriveClientOptions } from './driveClient';
