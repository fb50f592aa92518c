// Package storage keeps files in an S3-compatible bucket.
package storage

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// ErrUnavailable marks a failure of the service rather than of one object.
var ErrUnavailable = errors.New("the file store is unavailable")

// Config addresses an existing bucket.
type Config struct {
	Endpoint        string `env:"ENDPOINT,notEmpty"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// Bucket stores objects by key.
type Bucket struct {
	client *s3.Client
	name   string
}

// NewBucket does not contact the endpoint.
func NewBucket(config Config) *Bucket {
	client := s3.New(s3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		// Path-style addresses and checksums on demand work with every S3-compatible service.
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Bucket{client: client, name: config.Bucket}
}

// Put creates or replaces the object at key.
func (b *Bucket) Put(ctx context.Context, key string, content []byte) error {
	if _, err := b.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &b.name, Key: &key, Body: bytes.NewReader(content)}); err != nil {
		return fmt.Errorf("put object %s: %w", key, markOutage(err))
	}
	return nil
}

// Open returns the content of the object at key as a stream, which the caller closes.
func (b *Bucket) Open(ctx context.Context, key string) (io.ReadCloser, error) {
	object, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, markOutage(err))
	}
	return object.Body, nil
}

// Get returns the content of the object at key.
func (b *Bucket) Get(ctx context.Context, key string) ([]byte, error) {
	stream, err := b.Open(ctx, key)
	if err != nil {
		return nil, err
	}
	defer stream.Close()
	content, err := io.ReadAll(stream)
	if err != nil {
		return nil, fmt.Errorf("read object %s: %w", key, markOutage(err))
	}
	return content, nil
}

// Delete removes the object at key. An absent object is not an error.
func (b *Bucket) Delete(ctx context.Context, key string) error {
	if _, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, markOutage(err))
	}
	return nil
}

func markOutage(err error) error {
	if _, isAbsent := errors.AsType[*types.NoSuchKey](err); isAbsent {
		return err
	}
	return fmt.Errorf("%w: %w", ErrUnavailable, err)
}
