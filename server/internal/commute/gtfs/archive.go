package gtfs

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"path/filepath"
	"strings"
)

// maxArchiveBytes bounds an archive's uncompressed size, which archive/zip enforces per entry.
const maxArchiveBytes = 4 << 30

// ReadFile returns the feeds of a zip file. A feed may be in a subdirectory or, as Victoria
// publishes one per mode, in a nested zip file.
func ReadFile(filePath string) ([]*Feed, error) {
	archive, err := zip.OpenReader(filePath)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", filePath, err)
	}
	defer func() { _ = archive.Close() }()
	feeds, err := readArchive(&archive.Reader, filepath.Base(filePath), false)
	if err == nil && len(feeds) == 0 {
		return nil, fmt.Errorf("%s: the archive has no stops.txt", filepath.Base(filePath))
	}
	return feeds, err
}

func readArchive(archive *zip.Reader, archiveName string, isNested bool) ([]*Feed, error) {
	var byteCount uint64
	for _, entry := range archive.File {
		byteCount += min(entry.UncompressedSize64, maxArchiveBytes+1)
	}
	if byteCount > maxArchiveBytes {
		return nil, fmt.Errorf("%s: uncompressed size exceeds %d bytes", archiveName, uint64(maxArchiveBytes))
	}
	var feeds []*Feed
	for _, entry := range archive.File {
		var entryFeeds []*Feed
		var err error
		switch {
		case path.Base(entry.Name) == "stops.txt":
			entryFeeds, err = readSubdirectory(archive, archiveName, path.Dir(entry.Name))
		case IsFeedFileName(entry.Name) && !isNested:
			entryFeeds, err = readNestedArchive(archive, archiveName, entry.Name)
		}
		if err != nil {
			return nil, err
		}
		feeds = append(feeds, entryFeeds...)
	}
	return feeds, nil
}

// IsFeedFileName accepts zip files, except hidden ones such as the resource forks of macOS.
func IsFeedFileName(name string) bool {
	return strings.EqualFold(path.Ext(name), ".zip") && !strings.HasPrefix(path.Base(name), ".")
}

func readSubdirectory(archive *zip.Reader, archiveName, directory string) ([]*Feed, error) {
	files, err := fs.Sub(archive, directory)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", archiveName, err)
	}
	feed, err := Read(files, path.Join(archiveName, directory))
	return []*Feed{feed}, err
}

func readNestedArchive(archive *zip.Reader, archiveName, entryName string) ([]*Feed, error) {
	nestedName := path.Join(archiveName, entryName)
	content, readError := fs.ReadFile(archive, entryName)
	nested, openError := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err := errors.Join(readError, openError); err != nil {
		return nil, fmt.Errorf("%s: %w", nestedName, err)
	}
	return readArchive(nested, nestedName, true)
}
