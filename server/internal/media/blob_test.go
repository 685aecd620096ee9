package media

import (
	"bytes"
	"io"
	"os"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
)

func openBucket(t *testing.T, directory string) *blob.Bucket {
	bucket, err := fileblob.OpenBucket(directory, &fileblob.Options{NoTempDir: true})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, bucket.Close()) })
	return bucket
}

func TestWriteBlobStoresContent(t *testing.T) {
	bucket := openBucket(t, t.TempDir())

	require.NoError(t, writeBlob(t.Context(), bucket, "key", "text/plain", strings.NewReader("content")))

	actual, err := bucket.ReadAll(t.Context(), "key")
	require.NoError(t, err)
	assert.Equal(t, "content", string(actual))
}

func TestWriteBlobStoresNothingAfterReadError(t *testing.T) {
	directory := t.TempDir()
	content := io.MultiReader(bytes.NewReader(make([]byte, 1<<20)), iotest.ErrReader(io.ErrUnexpectedEOF))

	err := writeBlob(t.Context(), openBucket(t, directory), "key", "video/mp4", content)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
