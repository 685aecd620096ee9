package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"

	"verandah/server/internal/config"
)

// By default the SDK waits for a silent server without end. With these values, a request fails
// before the app's 15 s timeout, and a transfer fails after a minute without progress.
const (
	s3AttemptCount    = 2
	s3ResponseTimeout = 5 * time.Second
	s3ReadTimeout     = time.Minute
	// A pooled connection's read deadline runs while it is idle, so it must expire well before that.
	s3IdleTimeout = 15 * time.Second
)

// openBucket creates neither a directory nor a bucket: a missing one is more likely a typo or an
// unmounted volume, and an empty replacement would hide the stored media.
func openBucket(ctx context.Context, settings config.Config) (*blob.Bucket, error) {
	variable := "S3_BUCKET"
	var bucket *blob.Bucket
	var err error
	if settings.MediaDirectory != "" {
		variable = "MEDIA_DIRECTORY"
		bucket, err = fileblob.OpenBucket(settings.MediaDirectory, &fileblob.Options{NoTempDir: true})
	} else {
		bucket, err = openS3Bucket(ctx, settings, s3ResponseTimeout)
	}
	if err != nil {
		return nil, fmt.Errorf("%s: %w", variable, err)
	}
	if err := checkBucketWritable(ctx, bucket); err != nil {
		return nil, errors.Join(fmt.Errorf("%s: write a test object: %w", variable, err), bucket.Close())
	}
	return bucket, nil
}

func openS3Bucket(ctx context.Context, settings config.Config, responseTimeout time.Duration) (*blob.Bucket, error) {
	httpClient := awshttp.NewBuildableClient().
		WithReadTimeout(s3ReadTimeout).
		WithDialerOptions(func(dialer *net.Dialer) { dialer.Timeout = responseTimeout }).
		WithTransportOptions(func(transport *http.Transport) {
			transport.TLSHandshakeTimeout = responseTimeout
			transport.ResponseHeaderTimeout = responseTimeout
			transport.IdleConnTimeout = s3IdleTimeout
		})
	client := s3.New(s3.Options{
		BaseEndpoint:     new(settings.S3URL.String()),
		Region:           settings.S3Region,
		UsePathStyle:     true,
		Credentials:      credentials.NewStaticCredentialsProvider(settings.S3AccessKeyID, settings.S3SecretAccessKey, ""),
		HTTPClient:       httpClient,
		RetryMaxAttempts: s3AttemptCount,
		// Several S3-compatible servers reject the SDK's optional trailing checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
	})
	return s3blob.OpenBucket(ctx, client, settings.S3Bucket, &s3blob.Options{RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired})
}

func checkBucketWritable(ctx context.Context, bucket *blob.Bucket) error {
	key := "startup-check-" + uuid.NewString()
	if err := bucket.WriteAll(ctx, key, []byte(key), nil); err != nil {
		return err
	}
	return bucket.Delete(ctx, key)
}
