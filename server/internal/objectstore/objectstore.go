// Package objectstore keeps files in a private S3 bucket.
package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awsconfig "github.com/aws/aws-sdk-go-v2/config"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"chalkline.app/server/internal/config"
)

// Store reads and writes one bucket.
type Store struct {
	client *s3.Client
	bucket string
}

// New returns a Store. It makes no request.
func New(ctx context.Context, settings config.S3) (*Store, error) {
	awsConfig, err := awsconfig.LoadDefaultConfig(ctx, awsconfig.WithRegion(settings.Region))
	if err != nil {
		return nil, fmt.Errorf("load AWS configuration: %w", err)
	}
	client := s3.NewFromConfig(awsConfig, func(options *s3.Options) {
		if settings.AccessKeyID != "" {
			options.Credentials = credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, "")
		}
		if settings.Endpoint != "" {
			// S3-compatible stores need path-style addresses, and many reject optional checksums.
			options.BaseEndpoint = &settings.Endpoint
			options.UsePathStyle = true
			options.RequestChecksumCalculation = aws.RequestChecksumCalculationWhenRequired
			options.ResponseChecksumValidation = aws.ResponseChecksumValidationWhenRequired
		}
	})
	return &Store{client: client, bucket: settings.Bucket}, nil
}

// Put stores content under key.
func (s *Store) Put(ctx context.Context, key, contentType string, content io.ReadSeeker) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, ContentType: &contentType, Body: content})
	if err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// Get reads a whole object. It returns fs.ErrNotExist for an unknown key.
func (s *Store) Get(ctx context.Context, key string) (content []byte, contentType string, err error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, "", fs.ErrNotExist
	}
	if err != nil {
		return nil, "", fmt.Errorf("get object %s: %w", key, err)
	}
	defer object.Body.Close()
	if content, err = io.ReadAll(object.Body); err != nil {
		return nil, "", fmt.Errorf("read object %s: %w", key, err)
	}
	return content, aws.ToString(object.ContentType), nil
}

// PresignDownload returns a link that downloads the object as fileName until lifetime has passed.
func (s *Store) PresignDownload(ctx context.Context, key, fileName string, lifetime time.Duration) (string, error) {
	request, err := s3.NewPresignClient(s.client).PresignGetObject(ctx, &s3.GetObjectInput{
		Bucket:                     &s.bucket,
		Key:                        &key,
		ResponseContentDisposition: new(mime.FormatMediaType("attachment", map[string]string{"filename": fileName})),
	}, s3.WithPresignExpires(lifetime))
	if err != nil {
		return "", fmt.Errorf("presign object %s: %w", key, err)
	}
	return request.URL, nil
}

// DeletePrefix deletes every object whose key starts with prefix.
func (s *Store) DeletePrefix(ctx context.Context, prefix string) error {
	if prefix == "" {
		return errors.New("delete objects: an empty prefix would match the whole bucket")
	}
	pages := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: &s.bucket, Prefix: &prefix})
	for pages.HasMorePages() {
		page, err := pages.NextPage(ctx)
		if err != nil {
			return fmt.Errorf("list objects under %s: %w", prefix, err)
		}
		for _, object := range page.Contents {
			if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: object.Key}); err != nil {
				return fmt.Errorf("delete object %s: %w", aws.ToString(object.Key), err)
			}
		}
	}
	return nil
}
