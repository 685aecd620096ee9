package media

import (
	"context"
	"errors"
	"io"

	"gocloud.dev/blob"
)

// The smallest part size that S3 accepts. With one part in flight it bounds an upload's memory.
const blobBufferByteCount = 5 << 20

// writeBlob stores content under key, or stores nothing if content fails to read.
// Bucket.Upload would keep the partial object.
func writeBlob(ctx context.Context, bucket *blob.Bucket, key, contentType string, content io.Reader) error {
	writeContext, cancelWrite := context.WithCancel(ctx)
	defer cancelWrite()

	writer, err := bucket.NewWriter(writeContext, key, &blob.WriterOptions{
		ContentType:    contentType,
		BufferSize:     blobBufferByteCount,
		MaxConcurrency: 1,
	})
	if err != nil {
		return err
	}
	if _, err := io.Copy(writer, content); err != nil {
		cancelWrite()
		return errors.Join(err, writer.Close())
	}
	return writer.Close()
}
