import {unzipSync, Zip, ZipDeflate} from 'fflate';
import type {ArchiveMember, Archives} from '../../platform/archives';
import type {DevFileSystem} from './fileSystem';

/** ZIP archives through fflate, in Node and in the browser. Writing holds one member at a time. */
export function createDevArchives(fileSystem: DevFileSystem): Archives {
  return {
    async createArchive(sourceDirectory, archivePath, onProgress) {
      const chunks: Uint8Array[] = [];
      const archive = new Zip((error, chunk) => {
        if (error) {
          throw error;
        }
        chunks.push(chunk);
      });

      async function flushChunks(): Promise<void> {
        for (const chunk of chunks.splice(0)) {
          await fileSystem.appendBytes(archivePath, chunk);
        }
      }

      const paths = await fileSystem.listFiles(sourceDirectory);
      for (const [index, path] of paths.entries()) {
        const member = new ZipDeflate(path.slice(sourceDirectory.length + 1), {level: 1});
        archive.add(member);
        member.push(await fileSystem.readBytes(path), true);
        await flushChunks();
        onProgress((index + 1) / paths.length);
      }
      archive.end();
      await flushChunks();
    },
    async listMembers(archivePath) {
      const members: ArchiveMember[] = [];
      unzipSync(await fileSystem.readBytes(archivePath), {
        filter({name, originalSize}) {
          members.push({path: name, size: originalSize, isDirectory: name.endsWith('/')});
          return false;
        },
      });
      return members;
    },
    async extractArchive(archivePath, outputDirectory, onProgress, memberPaths) {
      const selectedPaths = memberPaths && new Set(memberPaths);
      const members = Object.entries(
        unzipSync(await fileSystem.readBytes(archivePath), {
          filter: ({name}) => selectedPaths?.has(name) ?? true,
        }),
      );
      for (const [index, [memberPath, bytes]] of members.entries()) {
        const path = `${outputDirectory}/${memberPath}`;
        await fileSystem.makeDirectory(path.slice(0, path.lastIndexOf('/')));
        if (!path.endsWith('/')) {
          await fileSystem.removePath(path);
          await fileSystem.appendBytes(path, bytes);
        }
        onProgress((index + 1) / members.length);
      }
    },
  };
}
