export class FileAccessError extends Error {
  constructor(uri: string) {
    super(`access to uri=${uri} is denied`);
  }
}

export class FileExistsError extends Error {
  constructor(name: string) {
    super(`name=${name} already exists in the directory`);
  }
}

export class VolumeUnmountedError extends Error {
  constructor(uri: string) {
    super(`the volume of uri=${uri} is not mounted`);
  }
}
