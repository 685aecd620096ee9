package media

import (
	"errors"
	"io"
	"io/fs"
	"os"
)

// spoolFile is a temporary copy of a stream. ffmpeg needs random access, and a slow upload must not occupy memory.
type spoolFile struct {
	*os.File
	byteCount int64
}

// createSpoolFile copies content to a temporary file, which is positioned at its start.
func createSpoolFile(content io.Reader) (*spoolFile, error) {
	file, err := os.CreateTemp("", "verandah-media-")
	if err != nil {
		return nil, err
	}
	spool := &spoolFile{File: file}
	if spool.byteCount, err = io.Copy(file, content); err == nil {
		_, err = file.Seek(0, io.SeekStart)
	}
	if err != nil {
		spool.remove()
		return nil, err
	}
	return spool, nil
}

func (f *spoolFile) remove() {
	_ = f.Close()
	_ = os.Remove(f.Name())
}

// isFileSystemError separates a failure of the temporary directory from a failure of the copied stream.
func isFileSystemError(err error) bool {
	_, isPathError := errors.AsType[*fs.PathError](err)
	return isPathError
}
