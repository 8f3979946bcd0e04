import '@pairfold/dev/device/main';
